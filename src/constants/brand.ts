export const APP_NAME = 'Alcorte';
export const LINK_PREFIX = 'alcorte://';
