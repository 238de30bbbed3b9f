export default function RotationsScreen() {
    return null;
}
