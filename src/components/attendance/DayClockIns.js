export default function DayClockIns() {
    return null;
}
