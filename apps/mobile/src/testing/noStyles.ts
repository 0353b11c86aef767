// Jest loads this in place of global.css.
export {};
