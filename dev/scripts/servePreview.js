// Exports the dev entry for the browser and serves it until terminated. Playwright starts this script.
const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const { LOOPBACK_HOST } = require('../emulators/constants');
const { getPorts } = require('../ports');
const { ROOT_DIRECTORY, buildToolEnvironment, runCommand, runScript } = require('./processes');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

runScript(async (signal) => {
    const command = ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY, 'dev'];
    const exitCode = await runCommand(command, { env: buildToolEnvironment(), signal });
    if (exitCode !== 0) {
        return exitCode;
    }
    const server = http.createServer(sirv(OUTPUT_DIRECTORY, { single: true }));
    server.listen(getPorts(process.env.WARDIYA_PORT_OFFSET).web, LOOPBACK_HOST);
    await once(signal, 'abort');
    server.close();
    return 0;
});
