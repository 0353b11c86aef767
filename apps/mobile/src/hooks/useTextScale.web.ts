import { create } from "zustand";

// A browser has no event for its text size, but this box follows it.
const probe = document.body.appendChild(document.createElement("div"));
probe.style.width = "1rem";
const measure = (): number => probe.offsetWidth / 16;

export const useTextScale = create(measure);

new ResizeObserver(() => useTextScale.setState(measure())).observe(probe);
