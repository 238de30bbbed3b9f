export default function QuickFillScreen() {
    return null;
}
