export const SUMMARY_TEMPLATE = `
<h2>Days until expiry</h2>
{{#distribution}}
<div class="bar-row">
  <span class="bar-label muted">{{label}}</span>
  <div class="bar-track">
    {{#segments}}<div class="bar {{tone}}" style="width: {{percent}}%"></div>{{/segments}}
  </div>
  <span class="bar-count">{{count}}</span>
</div>
{{/distribution}}

{{#issues}}
<div class="avoid-break">
  {{#heading}}<h2>{{heading}}</h2>{{/heading}}
  <div class="entry">
    <div class="entry-title">
      <h3>{{title}}</h3>
      <span class="badge {{tone}}">{{summary}}</span>
    </div>
    {{#problems}}
    <p>{{shortTitle}}{{#scope}} ({{scope}}){{/scope}}. <span class="muted">{{hint}}</span></p>
    {{/problems}}
    <div class="endpoints muted">{{#endpoints}}<span>{{.}}</span>{{/endpoints}}</div>
  </div>
</div>
{{/issues}}

{{#tables}}
<div class="avoid-break {{^heading}}page-break{{/heading}}">
  {{#heading}}<h2>{{heading}}</h2>{{/heading}}
  <table>
    <thead>
      <tr class="neutral">
        <th style="width: 34%">Endpoint</th>
        <th style="width: 10%">Status</th>
        <th style="width: 9%">Risk</th>
        <th style="width: 13%">Expires</th>
        <th style="width: 7%" class="number">Days</th>
        <th style="width: 14%">Issuer</th>
        <th style="width: 13%">Checked</th>
      </tr>
    </thead>
    <tbody>
      {{#rows}}
      <tr>
        <td>{{endpoint}}{{#note}}<div class="muted">{{note}}</div>{{/note}}</td>
        <td><span class="badge {{tone}}">{{status}}</span></td>
        <td>{{risk}}</td>
        <td class="date">{{expiryDate}}</td>
        <td class="number">{{daysLeft}}</td>
        <td>{{issuer}}</td>
        <td class="date">{{checkDate}}</td>
      </tr>
      {{/rows}}
    </tbody>
  </table>
</div>
{{/tables}}
`;
