import { create } from 'zustand';

/** The height of the focused screen's footer, which toasts and focused inputs stay above. */
export const useFooterHeight = create<number>(() => 0);
