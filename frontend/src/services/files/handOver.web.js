export async function handOver({ uri }, name) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
