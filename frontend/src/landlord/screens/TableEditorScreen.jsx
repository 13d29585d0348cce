export default function TableEditorScreen() {
  return null;
}
