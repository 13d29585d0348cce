export default function InstallmentsScreen() {
  return null;
}
