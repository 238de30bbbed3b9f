export default function GroupScreen() {
    return null;
}
