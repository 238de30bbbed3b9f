const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
    constructor(source) {
        this.source = source;
    }

    toString() {
        return this.source;
    }
}

function renderValue(value) {
    if (value instanceof Markup) {
        return value.source;
    }
    if (Array.isArray(value)) {
        return value.map(renderValue).join('');
    }
    if (value === false || value === null || value === undefined) {
        return '';
    }
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template tag that escapes every value except its own results. As in JSX, `false` and nullish values are empty. */
export function html(strings, ...values) {
    return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
}
