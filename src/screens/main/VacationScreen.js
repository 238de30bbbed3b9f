export default function VacationScreen() {
    return null;
}
