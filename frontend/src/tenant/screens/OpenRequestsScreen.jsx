export default function OpenRequestsScreen() {
  return null;
}
