export default function ProfileCheckScreen() {
    return null;
}
