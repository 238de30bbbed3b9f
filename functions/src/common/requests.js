const { createRefusal } = require('./refusals');

function getCallerId(request) {
    if (!request.auth) {
        throw createRefusal('unauthenticated');
    }
    return request.auth.uid;
}

/** A custom issue message in `schema` is the refusal code; any other issue is refused as `invalidArgument`. */
function parseArguments(request, schema) {
    const result = schema.safeParse(request.data, { error: () => 'invalidArgument' });
    if (!result.success) {
        throw createRefusal(result.error.issues[0].message);
    }
    return result.data;
}

module.exports = { getCallerId, parseArguments };
