export const processId = () => process.pid;
export const crash = () => process.exit(1);
export const hang = () => new Promise(() => {});
