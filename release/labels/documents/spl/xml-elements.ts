import { XmlElement } from '@rgrove/parse-xml';

/** The elements that `path` reaches from `parent`, one child name for each step. */
export function selectElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) => elements.flatMap(listChildElements).filter((child) => child.name === name),
    [parent],
  );
}

export function listChildElements(parent: XmlElement): XmlElement[] {
  return parent.children.filter((child) => child instanceof XmlElement);
}

/** The elements called `name` at any depth below `ancestor`, in document order. */
export function listDescendants(ancestor: XmlElement, name: string): XmlElement[] {
  const descendants: XmlElement[] = [];
  const visitElement = (element: XmlElement): void => {
    if (element.name === name) descendants.push(element);
    listChildElements(element).forEach(visitElement);
  };
  listChildElements(ancestor).forEach(visitElement);
  return descendants;
}

export function getCode(element: XmlElement): string | undefined {
  return selectElements(element, 'code')[0]?.attributes.code;
}
