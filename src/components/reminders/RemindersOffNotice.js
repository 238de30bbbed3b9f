export default function RemindersOffNotice() {
    return null;
}
