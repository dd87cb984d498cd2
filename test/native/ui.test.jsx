import { NavigationContainer, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { PickerField } from "@/components/ui/PickerField";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { SessionContext, useSessionId } from "@/context/SessionContext";
import { ScreenBoundary } from "@/navigation/ScreenBoundary";

import { pressButton } from "./renderApp";

const Stack = createNativeStackNavigator();

function SheetContent() {
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  return (
    <>
      <Text>{useSessionId()}</Text>
      <Button label="Remove" onPress={() => setIsDialogOpen(true)} />
      <Button label="Open failing screen" onPress={() => navigation.push("Failing")} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Remove court?"
        message=""
        confirmLabel="Yes"
        onConfirm={closeDialog}
        onCancel={closeDialog}
      />
    </>
  );
}

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(false);
  const [label, setLabel] = useState("");

  return (
    <SessionContext value="session-1">
      <Button label="Open sheet" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Court 1">
        <TextField label="Label" value={label} onChangeText={(text) => setLabel(text.trim())} />
        <SheetContent />
      </Sheet>
    </SessionContext>
  );
}

function FailingScreen() {
  throw new Error("Render failure");
}

async function renderOpenSheet() {
  await renderAsync(
    <NavigationContainer>
      <OverlayHost>
        <Stack.Navigator
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          <Stack.Screen name="Sheet" component={SheetScreen} />
          <Stack.Screen name="Failing" component={FailingScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>,
  );
  await pressButton("Open sheet");
}

/** Returns a function that calls the back handlers as Android does: newest first, until one handles. */
function mockBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}

describe("Sheet", () => {
  test("gives its content the screen's session", async () => {
    await renderOpenSheet();
    expect(screen.getByText("session-1")).toBeOnTheScreen();
  });

  test.each([
    ["East", "East"],
    [" ", ""],
  ])("a field whose owner turns %j into %j shows the owner's value", async (text, expected) => {
    await renderOpenSheet();
    fireEvent.changeText(screen.getByLabelText("Label"), text);
    expect(screen.getByLabelText("Label").props.value).toBe(expected);
  });

  test("hides the screen from screen readers until it closes", async () => {
    await renderOpenSheet();
    expect(screen.queryByRole("button", { name: "Open sheet" })).toBeNull();

    await pressButton("Close");
    expect(screen.getByRole("button", { name: "Open sheet" })).toBeOnTheScreen();
  });

  test("the back button closes a dialog first, and then the sheet under it", async () => {
    const pressBack = mockBackButton();
    await renderOpenSheet();
    await pressButton("Remove");

    await pressBack();
    expect(screen.queryByText("Remove court?")).toBeNull();
    expect(screen.getByText("Court 1")).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByText("Court 1")).toBeNull();
  });
});

describe("a screen that fails to render", () => {
  let consoleError;

  beforeEach(async () => {
    consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    await renderOpenSheet();
    await pressButton("Open failing screen");
  });

  afterEach(() => {
    consoleError.mockRestore();
  });

  test("shows a message that the previous screen's sheet does not cover", () => {
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  });

  test("offers a way back to the previous screen as it was left", async () => {
    await pressButton("Back");
    expect(await screen.findByText("Court 1")).toBeOnTheScreen();
  });
});

test("PickerField reports the chosen option's value in its own type", async () => {
  const onChange = jest.fn();
  const options = [3, 3.5].map((value) => ({ value, label: value.toFixed(1) }));
  await renderAsync(<PickerField label="Skill" options={options} value={3} onChange={onChange} />);
  if (Platform.OS === "ios") await pressButton("Skill");

  fireEvent(screen.getAllByLabelText("Skill").at(-1), "valueChange", "3.5", 1);

  expect(onChange).toHaveBeenCalledWith(3.5);
});

test.each([
  ["ana", "A"],
  ["Mary Jo van Berg", "MB"],
  ["Sam (lefty)", "SL"],
  ["🏓 Émile", "🏓É"],
])("Avatar shows the name %s as %s", async (name, initials) => {
  await renderAsync(<Avatar name={name} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
