export default function CreateAccountScreen() {
    return null;
}
