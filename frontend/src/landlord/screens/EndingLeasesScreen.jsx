export default function EndingLeasesScreen() {
  return null;
}
