import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The kind of input that suits where a field is. */
export const TextInputContext = createContext({ Control: TextInput });
