import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

export function createPickers() {
    return {
        openSystemDialog({ mode, value, minimumDate, maximumDate }) {
            return new Promise((resolve, reject) => {
                DateTimePickerAndroid.open({
                    mode,
                    value,
                    minimumDate,
                    maximumDate,
                    is24Hour: true,
                    onValueChange: (event, date) => resolve(date),
                    onDismiss: () => resolve(undefined),
                    onError: reject,
                });
            });
        },
    };
}
