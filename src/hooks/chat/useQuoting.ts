import {create} from 'zustand';
import type {Quote} from '../../../domain/chat/models';

const useQuotes = create<Record<string, Quote | null>>(() => ({}));

/** The message that she is replying to in a room. */
export const useQuoting = (gameId: string) =>
  useQuotes(quotes => quotes[gameId] ?? null);

export const setQuoting = (gameId: string, quote: Quote | null) =>
  useQuotes.setState({[gameId]: quote});
