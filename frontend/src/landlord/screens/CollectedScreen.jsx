export default function CollectedScreen() {
  return null;
}
