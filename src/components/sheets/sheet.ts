import type {ReactNode} from 'react';
import {create} from 'zustand';

export interface SheetContent {
  title: string;
  body: ReactNode;
  /** For a body that is its own list: it gets most of the screen and does its own scrolling. */
  tall?: boolean;
}

/** One sheet at a time: iOS cannot present a modal while another is closing, so a new one takes the old one's place. */
export const useSheet = create<{sheet: SheetContent | null; count: number}>(
  () => ({sheet: null, count: 0}),
);

export const showSheet = (sheet: SheetContent) =>
  useSheet.setState(({count}) => ({sheet, count: count + 1}));

export const closeSheet = () => useSheet.setState({sheet: null});

/** For an action that opens one of the system's own sheets, which iOS drops while ours is still closing. */
export const onceClosed = (action: () => void) => () => setTimeout(action, 400);

/** Closes the sheet, then acts; the action may open the next. */
export const closeAnd = (action: () => void) => () => {
  closeSheet();
  action();
};
