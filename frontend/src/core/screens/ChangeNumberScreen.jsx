export default function ChangeNumberScreen() {
  return null;
}
