export default function VacationEditorScreen() {
    return null;
}
