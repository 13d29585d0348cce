export default function PayToScreen() {
  return null;
}
