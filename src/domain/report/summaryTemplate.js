export const SUMMARY_TEMPLATE = `
<h2>Days until expiry</h2>
{{#distribution}}
<div class="bar-row">
  <span class="bar-label muted">{{label}}</span>
  <div class="bar-track"><div class="bar {{severity}}" style="width: {{percent}}%"></div></div>
  <span class="bar-count">{{count}}</span>
</div>
{{/distribution}}

{{#issues}}
<div class="avoid-break">
  {{#heading}}<h2>{{heading}}</h2>{{/heading}}
  <div class="entry">
    <div class="entry-title">
      <h3>{{endpoint}}</h3>
      <span class="badge {{severity}}">{{summary}}</span>
    </div>
    {{#problems}}<p>{{shortTitle}}. <span class="muted">{{hint}}</span></p>{{/problems}}
  </div>
</div>
{{/issues}}

{{#tables}}
<div class="avoid-break {{^heading}}page-break{{/heading}}">
  {{#heading}}<h2>{{heading}}</h2>{{/heading}}
  <table>
    <thead>
      <tr class="neutral">
        <th style="width: 35%">Endpoint</th>
        <th style="width: 11%">Status</th>
        <th style="width: 9%">Risk</th>
        <th style="width: 14%">Expires</th>
        <th style="width: 11%" class="number">Days left</th>
        <th style="width: 20%">Issuer</th>
      </tr>
    </thead>
    <tbody>
      {{#rows}}
      <tr>
        <td>{{endpoint}}{{#note}}<div class="muted">{{note}}</div>{{/note}}</td>
        <td><span class="badge {{tone}}">{{status}}</span></td>
        <td>{{risk}}</td>
        <td>{{expiryDate}}</td>
        <td class="number">{{daysLeft}}</td>
        <td>{{issuer}}</td>
      </tr>
      {{/rows}}
    </tbody>
  </table>
</div>
{{/tables}}
`;
