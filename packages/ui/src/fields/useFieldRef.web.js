/** A browser scrolls any focused control into view. */
export const useFieldRef = (formRef) => formRef;
