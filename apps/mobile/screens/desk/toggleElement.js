export function toggleElement(list, element) {
  return list.includes(element) ? list.filter((other) => other !== element) : [...list, element];
}
