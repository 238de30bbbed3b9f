export default function GroupSettingsScreen() {
    return null;
}
