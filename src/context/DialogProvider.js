import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import Box from '../components/common/Box';
import ChoiceDialog from '../components/common/ChoiceDialog';
import ConfirmDialog from '../components/common/ConfirmDialog';
import { DialogContext } from './contexts';

let nextDialogId = 1;

/** Shows one dialog at a time, in the order in which they were opened. */
export default function DialogProvider({ children }) {
    const [queue, setQueue] = useState([]);

    const dialog = useMemo(() => {
        function open(Component, props) {
            Keyboard.dismiss();
            const id = nextDialogId++;
            return new Promise((resolve) => {
                function handleClose(result) {
                    setQueue((entries) => entries.filter((entry) => entry.id !== id));
                    resolve(result);
                }
                const element = <Component key={id} {...props} onClose={handleClose} />;
                setQueue((entries) => [...entries, { id, element }]);
            });
        }
        return { open, confirm: (props) => open(ConfirmDialog, props), choose: (props) => open(ChoiceDialog, props) };
    }, []);

    return (
        <DialogContext value={dialog}>
            <Box flex={1} aria-hidden={queue.length > 0} collapsable={false}>
                {children}
            </Box>
            {queue[0]?.element}
        </DialogContext>
    );
}
