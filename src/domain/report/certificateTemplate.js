export const CERTIFICATE_TEMPLATE = `
{{#findings}}
<div class="avoid-break">
  {{#heading}}<h2>{{heading}}</h2>{{/heading}}
  <div class="entry">
    <div class="entry-title">
      <h3>{{title}}</h3>
      {{#urgency}}<span class="badge {{severity}}">{{urgency}}</span>{{/urgency}}
    </div>
    <p class="muted">{{hint}}</p>
    {{#command}}
    <ol>{{#steps}}<li>{{.}}</li>{{/steps}}</ol>
    <pre>{{command}}</pre>
    {{/command}}
  </div>
</div>
{{/findings}}

{{#snapshot}}
<div class="avoid-break">
  <h2>{{heading}}</h2>
  <dl>
    {{#fields}}
    <div class="field">
      <dt class="muted">{{name}}</dt>
      <dd class="{{className}}">{{value}}</dd>
    </div>
    {{/fields}}
  </dl>
</div>

<div class="avoid-break">
  <h2>Names covered</h2>
  <div class="entry">
    {{#sans}}
    <span class="san">
      <span class="monospace">{{name}}</span>
      {{#match}}<span class="badge ok">{{match}}</span>{{/match}}
    </span>
    {{/sans}}
    {{^sans}}The certificate lists no alternative names.{{/sans}}
  </div>
</div>

<div class="avoid-break">
  <h2>Trust chain</h2>
  {{#chain}}
  <div class="entry avoid-break">
    <div class="entry-title">
      <h3>{{name}}</h3>
      <span class="badge neutral">{{role}}</span>
    </div>
    <p class="muted">{{details}}</p>
    <p class="muted monospace">{{fingerprint}}</p>
  </div>
  {{/chain}}
</div>
{{/snapshot}}
`;
