/** Prevents a line break inside the final "450 g" of a product's name. */
export const keepSizeTogether = (name) => name.replace(/(\d) (?=\S{1,4}$)/, '$1\u00a0');
