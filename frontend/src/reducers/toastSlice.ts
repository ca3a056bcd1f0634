import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

export interface ToastContent {
  tone: "success" | "danger" | "accent"
  title?: string
  message: string
  /** The page that a tap opens. */
  link?: string
}

export const toastSlice = createSlice({
  name: "toast",
  initialState: null as ToastContent | null,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<ToastContent>) => payload,
    toastDismissed: () => null,
  },
})

export const { toastShown, toastDismissed } = toastSlice.actions
