import { html, trustMarkup } from "../../../src/domain/export/html";
import { renderPrintDocument, renderPrintTable } from "../../../src/domain/export/printLayout";

test("interpolated text is escaped", () => {
  expect(html`<b>${`<i>"A" & 'B'`}</b>`.markup).toBe("<b>&lt;i&gt;&quot;A&quot; &amp; &#39;B&#39;</b>");
});

test("nested templates are escaped once", () => {
  expect(html`<b>${["&", "<"].map((text) => html`<i>${text}</i>`)}</b>`.markup).toBe(
    "<b><i>&amp;</i><i>&lt;</i></b>",
  );
});

test("null and false render nothing, and zero renders", () => {
  expect(html`${null}${false}${0}`.markup).toBe("0");
});

test("trusted markup is inserted unchanged", () => {
  expect(html`${trustMarkup("<svg/>")}`.markup).toBe("<svg/>");
});

test("a print document escapes its title and table cells", () => {
  const body = renderPrintTable([{ header: "Name", renderCell: (name) => name }], ["<img src=x>"]);

  expect(renderPrintDocument({ title: "</title><script>", body })).not.toMatch(/<img|<script/);
});

test("a print table has a header for each twelve rows, which iOS shows in place of a repeated thead", () => {
  const rows = Array.from({ length: 25 }, (_, index) => index);

  const { markup } = renderPrintTable([{ header: "Unit", renderCell: String }], rows);

  expect(markup.match(/class="group-header"/g)).toHaveLength(3);
});
