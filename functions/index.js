const { initializeApp } = require('firebase-admin/app');
const { setGlobalOptions } = require('firebase-functions/options');

initializeApp();
// A function takes the global options that are set when it is defined, so this precedes the imports below.
setGlobalOptions({ region: 'europe-west1', maxInstances: 10 });

exports.requestCode = require('./src/signIn/requestCode').requestCode;
exports.verifyCode = require('./src/signIn/verifyCode').verifyCode;
exports.createGroup = require('./src/groups/createGroup').createGroup;
exports.joinGroup = require('./src/groups/joinGroup').joinGroup;
exports.leaveGroup = require('./src/groups/leaveGroup').leaveGroup;
exports.removeMember = require('./src/groups/removeMember').removeMember;
exports.regenerateInviteCode = require('./src/groups/regenerateInviteCode').regenerateInviteCode;
exports.updateMemberName = require('./src/groups/updateMemberName').updateMemberName;
exports.deleteAccount = require('./src/account/deleteAccount').deleteAccount;
