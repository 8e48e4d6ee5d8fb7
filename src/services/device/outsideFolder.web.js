// A browser forgets its leave to write to a folder, so none is offered.
export const pickOutsideFolder = null;
export const deleteOutside = null;
export const copyOutside = null;
export const requireOutsideFolder = null;
