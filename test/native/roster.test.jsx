import { act, fireEvent, screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { pressButton, pressControl, renderApp } from "./renderApp";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

async function chooseFile(bytes) {
  const file = new File(Paths.cache, "members.csv");
  file.write(new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: file.uri, name: "members.csv", size: bytes.length }],
  });
  await pressButton("Paste a list");
  await pressButton("Choose a CSV file");
}

beforeEach(async () => {
  await renderApp();
  await pressButton("New session");
  await pressButton("Start");
});

test("the return key adds a player, who can then be checked out", async () => {
  fireEvent.changeText(await screen.findByLabelText("Player name"), "Ana");
  await act(async () => fireEvent(screen.getByLabelText("Player name"), "submitEditing"));
  expect(screen.getByText("1/20")).toBeOnTheScreen();

  await pressControl("switch", "Ana checked in");
  expect(screen.getByText("0/20")).toBeOnTheScreen();
});

test("a list from the clipboard is added", async () => {
  getStringAsync.mockResolvedValue("1. Ana\n2. Ben +1\nWaitlist\n1. Eli");
  await pressButton("Paste a list");
  await pressButton("Paste");
  await pressButton("Add 3 players");
  expect(await screen.findByText("3/20")).toBeOnTheScreen();
});

test("a picked UTF-8 file is decoded", async () => {
  await chooseFile(Buffer.from("\ufeffName;Level\nChloé Tran;3,5"));
  expect(await screen.findByRole("checkbox", { name: "Chloé Tran" })).toBeChecked();
});

test("a picked Latin-1 file is refused", async () => {
  await chooseFile(Buffer.from("Chloé Tran", "latin1"));
  expect(await screen.findByText(/not UTF-8/)).toBeOnTheScreen();
});
