export interface ToastMessage {
    type: "success" | "error" | "info"
    title: string
    detail?: string
}

export interface Toaster {
    show(message: ToastMessage): void
    hide(): void
}
