name: Verify

on:
    push:
        branches: [main]
    pull_request:

permissions:
    contents: read

concurrency:
    group: verify-${{ github.ref }}
    cancel-in-progress: true

jobs:
    verify:
        runs-on: ubuntu-24.04
        timeout-minutes: 60
        env:
            # Ubuntu packages Chromium only as a snap, and the runner has Chrome.
            CHROMIUM_PATH: /usr/bin/google-chrome
        steps:
            - uses: actions/checkout@v4
            - uses: actions/setup-node@v4
              with:
                  node-version: 22
                  cache: npm
            - uses: actions/cache@v4
              with:
                  path: ~/.cache/firebase/emulators
                  key: firebase-emulators-14
            - run: .ci/run
            - uses: actions/upload-artifact@v4
              if: failure()
              with:
                  name: test-results
                  path: |
                      test-results/
                      emulators-*.log
