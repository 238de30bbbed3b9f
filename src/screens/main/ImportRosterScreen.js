export default function ImportRosterScreen() {
    return null;
}
