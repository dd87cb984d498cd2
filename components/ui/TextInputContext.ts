import { createContext, type ComponentType, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

export type TextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** The input that `TextField` renders. A sheet provides one that lifts it above the keyboard. */
export const TextInputContext = createContext<TextInputComponent>(TextInput);
