/** A user's text with an HTML tag and a Mustache tag. */
export const MARKUP = '<img src=x>{{{styles}}}';
export const ESCAPED_MARKUP = '&lt;img src&#x3D;x&gt;{{{styles}}}';
