import camelCase from "lodash/camelCase";
import upperFirst from "lodash/upperFirst";
import { StyleSheet } from "react-native";

// ESLint cannot follow this entry point's re-exports through an `import`.
const { Edge, Errata, Gutter, MeasureMode, loadYoga, ...enums } = require("yoga-layout/load");

const CHARACTER_WIDTH_EM = 0.55;
const LINE_HEIGHT_EM = 1.2;
const TOLERANCE_POINTS = 1;

const ENUMS_BY_STYLE = {
  alignItems: enums.Align,
  alignSelf: enums.Align,
  display: enums.Display,
  flexDirection: enums.FlexDirection,
  flexWrap: enums.Wrap,
  justifyContent: enums.Justify,
  overflow: enums.Overflow,
};

const yogaPromise = loadYoga();

const toPascalCase = (text) => upperFirst(camelCase(text));
const getEdge = (name) => Edge[upperFirst(name) || "All"];

function applyStyle(node, name, value) {
  const setterName = `set${upperFirst(name)}`;
  const [, boxPart, edgeName] =
    name.match(/^(margin|padding|border(?=.*Width))(.*?)(Width)?$/) ?? [];

  if (boxPart) node[`set${upperFirst(boxPart)}`](getEdge(edgeName), value);
  else if (name in ENUMS_BY_STYLE) node[setterName](ENUMS_BY_STYLE[name][toPascalCase(value)]);
  else if (name === "position") node.setPositionType(enums.PositionType[upperFirst(value)]);
  else if (name === "inset") node.setPosition(Edge.All, value);
  else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(getEdge(name), value);
  else if (name === "gap") node.setGap(Gutter.All, value);
  else if (name === "rowGap") node.setGap(Gutter.Row, value);
  else if (name === "columnGap") node.setGap(Gutter.Column, value);
  else node[setterName]?.(value);
}

function getText(element) {
  return typeof element === "string" ? element : (element.children ?? []).map(getText).join("");
}

function estimateTextSize(text, fontSize, maxWidth) {
  const lineWidth = text.length * fontSize * CHARACTER_WIDTH_EM;
  const lineCount = Math.ceil(lineWidth / Math.max(fontSize, maxWidth)) || 1;
  return { width: Math.min(lineWidth, maxWidth), height: lineCount * fontSize * LINE_HEIGHT_EM };
}

/** Jest's ScrollView mock omits the styles of the real component and of its content view. */
function getLayoutStyle({ type, props }, parent) {
  const getDirection = ({ horizontal }) => ({ flexDirection: horizontal ? "row" : "column" });
  return StyleSheet.flatten([
    type === "RCTScrollView" && [
      getDirection(props),
      { flexGrow: 1, flexShrink: 1, overflow: "scroll" },
    ],
    parent?.type === "RCTScrollView" && [
      getDirection(parent.props),
      parent.props.contentContainerStyle,
    ],
    props.style,
  ]);
}

/** Returns the size of every view in `root`, in tree order. */
async function measureViews(root, errata) {
  const Yoga = await yogaPromise;
  const config = Yoga.Config.create();
  config.setErrata(errata);
  const views = [];

  function createNode(element, parent) {
    const node = Yoga.Node.create(config);
    const style = getLayoutStyle(element, parent);
    views.push({ element, node });
    for (const [name, value] of Object.entries(style)) {
      if (value !== undefined) applyStyle(node, name, value);
    }
    if (element.type === "Text") {
      node.setMeasureFunc((width, mode) =>
        estimateTextSize(
          getText(element),
          style.fontSize,
          mode === MeasureMode.Undefined ? Infinity : width,
        ),
      );
    } else {
      element.children?.forEach((child, index) =>
        node.insertChild(createNode(child, element), index),
      );
    }
    return node;
  }

  const rootNode = createNode(root);
  rootNode.calculateLayout();
  const sizes = views.map(({ element, node }) => ({ element, ...node.getComputedLayout() }));
  rootNode.freeRecursive();
  return sizes;
}

/**
 * React Native runs Yoga with a legacy rule that browsers lack: a content-sized view fills its
 * parent if a child can grow. Describes each view in `tree` whose size that rule changes.
 */
export async function findStretchedViews(tree, { width, height }) {
  const root = { type: "View", props: { style: { width, height } }, children: [tree].flat() };
  const expectedSizes = await measureViews(root, Errata.Classic);
  const actualSizes = await measureViews(root, Errata.All);

  return actualSizes.flatMap((actual, index) =>
    ["width", "height"]
      .filter((axis) => Math.abs(actual[axis] - expectedSizes[index][axis]) > TOLERANCE_POINTS)
      .map(
        (axis) =>
          `"${getText(actual.element)}" has ${axis} ${actual[axis]}, expected ${expectedSizes[index][axis]}`,
      ),
  );
}
