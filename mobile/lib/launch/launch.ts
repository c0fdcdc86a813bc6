import './everything';
