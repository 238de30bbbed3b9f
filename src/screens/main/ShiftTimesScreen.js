export default function ShiftTimesScreen() {
    return null;
}
