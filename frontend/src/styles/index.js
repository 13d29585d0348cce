import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme } from './themes';

/** On a wide window the app is a centred column. */
export const COLUMN_WIDTH = 600;

export const ActiveTheme = createContext(lightTheme);

export const useTheme = () => useContext(ActiveTheme);

/** Turns a function of the theme into a hook that returns its style sheet. */
export function createStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}

/** A theme colour by its name, or the text colour of a tone. */
export const colorOf = (theme, name) => theme.colors[name] ?? theme.tones[name].text;
