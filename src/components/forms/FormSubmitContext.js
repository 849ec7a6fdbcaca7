import { createContext } from 'react';

/** The submit handler of the enclosing form, for the keyboard's return key. */
export const FormSubmitContext = createContext(undefined);
