const fs = require('node:fs');
const path = require('node:path');

const firebaseConfig = require('../../firebase.json');
const { ROOT_DIRECTORY } = require('../scripts/processes');
const { LOOPBACK_HOST, PROJECT_ID } = require('./constants');

/** Writes firebase.json again with shifted ports and returns its path. `host` binds only what the app connects to. */
function writeEmulatorConfig({ offset, ports, host }) {
    const emulators = {
        ...firebaseConfig.emulators,
        auth: { host, port: ports.auth },
        firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
        functions: { host, port: ports.functions },
        hub: { host: LOOPBACK_HOST, port: ports.hub },
        logging: { host: LOOPBACK_HOST, port: ports.logging },
        eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
        tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    };
    const configPath = path.join(ROOT_DIRECTORY, `firebase.local-${offset}.json`);
    fs.writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }, null, 4));
    return configPath;
}

/** An unchanged file is not written, because a write makes every running Functions emulator reload. */
function copyToFunctionsDirectory(sourceName, targetName) {
    const content = fs.readFileSync(path.join(__dirname, sourceName), 'utf8');
    const targetPath = path.join(ROOT_DIRECTORY, 'functions', targetName);
    if (!fs.existsSync(targetPath) || fs.readFileSync(targetPath, 'utf8') !== content) {
        fs.writeFileSync(targetPath, content);
    }
}

/** Without these files the CLI prompts for the parameters and asks Google for the secrets. */
function copyFunctionsSettings() {
    copyToFunctionsDirectory('functions.params', `.env.${PROJECT_ID}`);
    copyToFunctionsDirectory('functions.secrets', '.secret.local');
}

function getEmulatorLogPath(offset) {
    return path.join(ROOT_DIRECTORY, `emulators-${offset}.log`);
}

module.exports = { copyFunctionsSettings, getEmulatorLogPath, writeEmulatorConfig };
