// Usage: [WARDIYA_PORT_OFFSET=<n>] node dev/scripts/withEmulators.js [command…]
// Runs the command with the emulators and the SMTP sink up. Without a command, they stay up until Ctrl-C.
const { once } = require('node:events');

const { runWithEmulators } = require('../emulators/runWithEmulators');
const { getPorts } = require('../ports');
const { checkPrerequisites } = require('./prerequisites');
const { runCommand, runScript } = require('./processes');

runScript(async (signal) => {
    const command = process.argv.slice(2);
    const offset = process.env.WARDIYA_PORT_OFFSET ?? 0;
    const { web, ...emulatorPorts } = getPorts(offset);
    await checkPrerequisites(emulatorPorts);

    return runWithEmulators({ offset, signal }, async (env) => {
        if (command.length > 0) {
            return runCommand(command, { env, signal });
        }
        console.log('The emulators are ready. Press Ctrl-C to stop them.');
        console.table(emulatorPorts);
        await once(signal, 'abort');
        return 0;
    });
});
