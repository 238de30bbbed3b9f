const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');

const { LOOPBACK_HOST } = require('../emulators/constants');
const { SetupError } = require('./processes');

/** Returns the full path of the first of `names` that is on PATH, or `undefined`. */
function findExecutable(names) {
    const directories = process.env.PATH.split(path.delimiter);
    return names
        .flatMap((name) => directories.map((directory) => path.join(directory, name)))
        .find((executablePath) => fs.existsSync(executablePath));
}

function listMissingEmulatorTools() {
    const messages = [];
    // macOS has a `java` stub even when no runtime is installed, so finding the file is not enough.
    if (spawnSync('java', ['-version']).status !== 0) {
        messages.push('Java is not on PATH. The Firestore emulator needs a Java runtime, version 17 or later.');
    }
    if (!findExecutable(['firebase'])) {
        messages.push('The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14');
    }
    return messages;
}

async function isPortBusy(port) {
    const server = net.createServer();
    try {
        await once(server.listen(port, LOOPBACK_HOST), 'listening');
    } catch {
        return true;
    }
    await once(server.close(), 'close');
    return false;
}

async function listBusyPorts(ports) {
    const busyPorts = [];
    for (const port of Object.values(ports)) {
        if (await isPortBusy(port)) {
            busyPorts.push(port);
        }
    }
    return busyPorts;
}

/** Throws one line for each missing tool, and one if any of `ports` is in use. */
async function checkPrerequisites(ports) {
    const messages = listMissingEmulatorTools();
    const busyPorts = await listBusyPorts(ports);
    if (busyPorts.length > 0) {
        messages.push(`Port in use: ${busyPorts.join(', ')}. Stop the other process, or set WARDIYA_PORT_OFFSET.`);
    }
    if (messages.length > 0) {
        throw new SetupError(messages.join('\n'));
    }
}

module.exports = { checkPrerequisites, findExecutable };
