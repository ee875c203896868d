import { act, renderHook } from "@testing-library/react-native";
import { z } from "zod";
import { createTestServices } from "../../test/createTestServices";
import { ServicesContext } from "../state/contexts";
import { useDraftForm } from "./useDraftForm";

const schema = z.object({ title: z.string(), body: z.string() });

/** Renders a form for a saved record, then types "Typed" as its title. */
async function renderEditedForm() {
  const services = createTestServices();
  const { result, rerender } = renderHook(
    savedValues => useDraftForm({ draftName: "newItem", savedValues, schema }),
    {
      initialProps: { title: "Saved", body: "Saved" },
      wrapper: ({ children }) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    },
  );
  await act(async () => result.current.form.setValue("title", "Typed"));
  return { result, rerender, storage: services.storage };
}

it("takes a synced edit only for the fields that the user left alone", async () => {
  const { result, rerender } = await renderEditedForm();
  await act(async () => rerender({ title: "Synced", body: "Synced" }));
  expect(result.current.form.getValues()).toEqual({
    title: "Typed",
    body: "Synced",
  });
});

it("saves only the changed fields", async () => {
  const { result, rerender } = await renderEditedForm();
  await act(async () => rerender({ title: "Saved", body: "Synced" }));
  expect(result.current.pickChanges(result.current.form.getValues())).toEqual({
    title: "Typed",
  });
});

it("drops the draft when the text returns to the saved value", async () => {
  const { result, storage } = await renderEditedForm();
  await act(async () => result.current.form.setValue("title", "Saved"));
  expect(storage.getAllKeys()).toEqual([]);
});

it("reports a synced edit to a field that the user changed", async () => {
  const { result, rerender } = await renderEditedForm();
  await act(async () => rerender({ title: "Synced", body: "Saved" }));
  expect(result.current.hasUnseenEdit).toBe(true);
});

it("reports no unseen edit for a field that synced before the user changed it", async () => {
  const { result, rerender } = await renderEditedForm();
  await act(async () => rerender({ title: "Saved", body: "Synced" }));
  await act(async () =>
    result.current.form.setValue("body", "Synced, then typed"),
  );
  expect(result.current.hasUnseenEdit).toBe(false);
});
