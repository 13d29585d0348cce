export default function LeaseDocumentsScreen() {
  return null;
}
