// A phone has one copy of the app.
export function tellOtherTabs() {}

export function listenToOtherTabs() {}
