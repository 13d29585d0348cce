export const processId = () => process.pid;
export const crash = () => process.exit(1);
export const hang = () => new Promise(() => {});
export const refuse = () => Promise.reject(new Error('No.'));

/** Never yields, as a decoder in WebAssembly doesn't. */
export function hoard() {
  const held = Array.from({ length: 40 }, () => Buffer.alloc(10_000_000, 1));
  while (held.length > 0);
}
