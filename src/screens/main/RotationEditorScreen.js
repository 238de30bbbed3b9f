export default function RotationEditorScreen() {
    return null;
}
